import { TONES } from '@themes/colors';

import { AppText } from './AppText';
import { Tile } from './Tile';

const WORD_SEPARATOR = /[\s&+/(),"„“-]+/;

function getInitials(name) {
  const words = name.split(WORD_SEPARATOR).filter(Boolean).slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter).join('');
}

export function Avatar({ name, tone = 'neutral' }) {
  return (
    <Tile tone={tone} isRound>
      <AppText variant="label" color={TONES[tone].foreground} allowFontScaling={false}>
        {getInitials(name).toUpperCase()}
      </AppText>
    </Tile>
  );
}
