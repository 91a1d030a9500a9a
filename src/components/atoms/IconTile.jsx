import { TONES } from '@themes/colors';
import { sizes } from '@themes/layout';

import { Icon } from './Icon';
import { Tile } from './Tile';

const ICON_SCALE = 0.45;

export function IconTile({ icon, tone = 'primary', size = sizes.thumbnail, isRound }) {
  return (
    <Tile tone={tone} size={size} isRound={isRound}>
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.round(size * ICON_SCALE)} />
    </Tile>
  );
}
