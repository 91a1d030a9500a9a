import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, value, onChange }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      actions={<Switch aria-label={title} value={value} onValueChange={onChange} />}
    />
  );
}
