import { colors } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function MenuNotice({ onOpenTerminal }: { onOpenTerminal(): void }) {
  return (
    <Card isPadded={false}>
      <ListRow
        icon="list"
        label="A menu is open"
        detail="Open the terminal to use it or close it."
        onPress={onOpenTerminal}
      >
        <Icon name="terminal" color={colors.blueText} />
      </ListRow>
    </Card>
  );
}
