import { useState } from 'react';
import { ListRow } from '../common/ListRow';
import { NumberDialog } from '../forms/NumberDialog';

/** A row that shows `valueText` and edits the number in a dialog. */
export function NumberSettingRow({
  icon,
  title,
  subtitle,
  valueText,
  ...dialogProps
}) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title ?? dialogProps.rule.label}
        subtitle={subtitle}
        value={valueText}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberDialog {...dialogProps} onDismiss={() => setIsEditing(false)} />
      )}
    </>
  );
}
