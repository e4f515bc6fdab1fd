import { useState } from 'react';
import { ActionButton } from '../common/ActionButton';
import { ListRow } from '../common/ListRow';
import { PromptDialog } from '../common/PromptDialog';

const DATA_SOURCES = {
  epa: {
    title: 'US EPA test results',
    message:
      'Mass, air drag, rolling resistance and efficiency come from official tests of this trim. The battery size is a catalogue figure.',
  },
  wltp: {
    title: 'Catalogue figures and WLTP range',
    message:
      'This model has no US EPA test. Its efficiency is fitted to its published WLTP range, so the estimate is less certain.',
  },
};

export function DataSourceRow({ dataSource }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  return (
    <>
      <ListRow
        icon="flask-outline"
        title="Data source"
        subtitle={DATA_SOURCES[dataSource].title}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PromptDialog
          icon="flask-outline"
          {...DATA_SOURCES[dataSource]}
          onDismiss={closeDialog}
        >
          <ActionButton label="OK" onPress={closeDialog} />
        </PromptDialog>
      )}
    </>
  );
}
