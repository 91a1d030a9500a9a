import { sizes } from '@themes/layout';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Row';

export function SheetHeader({ title, action }) {
  return (
    <Row justify="space-between" style={{ minHeight: sizes.touchTarget }}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={{ flex: 1 }}
      >
        {title}
      </AppText>
      {action && <Button variant="text" size="medium" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} {...action} />}
    </Row>
  );
}
