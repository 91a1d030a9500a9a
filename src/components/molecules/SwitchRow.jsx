import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, value, onChange }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      actions={<Switch accessibilityLabel={title} value={value} onValueChange={onChange} />}
    />
  );
}
