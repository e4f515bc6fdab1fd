import { useCallback, useState } from 'react';
import { matchesQuery } from '../../utils/textSearch';
import { EmptyState } from '../common/EmptyState';
import { Icon, IconTile } from '../common/Icon';
import { ListRow, RowGroup } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Typography } from '../common/Typography';
import { ListBody } from '../layout/ScreenBody';

/** A searchable list of `{ code, name }` choices, with the selected one first. */
export function ChoiceList({
  choices,
  selectedCode,
  searchLabel,
  noMatchMessage,
  onSelect,
}) {
  const [query, setQuery] = useState('');
  const matches = choices.filter(({ code, name }) =>
    matchesQuery(`${code} ${name}`, query),
  );
  const orderedMatches = [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];

  const renderRow = useCallback(
    choice => {
      const isSelected = choice.code === selectedCode;
      return (
        <RowGroup>
          <ListRow
            role="radio"
            aria-label={choice.name}
            aria-checked={isSelected}
            leading={
              <IconTile>
                <Typography
                  variant="label"
                  color="primary"
                  maxFontSizeMultiplier={1}
                >
                  {choice.code}
                </Typography>
              </IconTile>
            }
            title={choice.name}
            trailing={
              isSelected && <Icon name="check-circle" color="primary" />
            }
            onPress={() => onSelect(choice)}
          />
        </RowGroup>
      );
    },
    [onSelect, selectedCode],
  );

  return (
    <ListBody data={orderedMatches} renderRow={renderRow}>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      {matches.length === 0 && (
        <EmptyState
          icon="magnify"
          title="Nothing matches"
          message={noMatchMessage}
        />
      )}
    </ListBody>
  );
}
