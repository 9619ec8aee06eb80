import type { ActivityPerson } from '@gatepost/api-schema';
import { PickerSheet, Text } from '@gatepost/ui';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { NameSearchField } from '../../../components/name-search-field.tsx';
import { QueryPlaceholder } from '../../../components/query-status.tsx';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { matchesSearch } from '../../../messages/search-text.ts';
import { useActivityPeople } from '../hooks/use-activity.ts';
import { FilterChip } from './filter-chip.tsx';

export interface PersonFilterProps extends GateProps {
  userId: string | undefined;
  onChange: (userId: string | undefined) => void;
}

const EVERYONE = 'everyone';
/** The owner and two members. */
const MIN_SEARCHABLE_PERSON_COUNT = 3;

export function PersonFilter({
  gate,
  userId,
  onChange,
}: PersonFilterProps): ReactElement {
  const { t } = useTranslation(['activity', 'shares', 'common']);
  const formatTime = useFormatGateTime(gate.timeZone);
  const query = useActivityPeople(gate.id);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const people = query.data ?? [];
  const isSearchable = people.length >= MIN_SEARCHABLE_PERSON_COUNT;
  const matches = people.filter(
    ({ label, name }) =>
      isOpen && matchesSearch(`${label} ${name ?? ''}`, searchText)
  );

  function describePerson({ name, sharedAt }: ActivityPerson): string {
    if (sharedAt === null) return t('filters.owner');
    return t('filters.member', {
      name: name ?? t('filters.deletedAccount'),
      time: formatTime(sharedAt),
    });
  }

  function renderFooter(): ReactElement | undefined {
    if (!query.data) return <QueryPlaceholder query={query} isCompact />;
    if (matches.length > 0) return undefined;
    return (
      <Text color="textSecondary" isCentered>
        {t('shares:search.noMatches')}
      </Text>
    );
  }

  return (
    <>
      <FilterChip
        icon={UserRound}
        filterName={t('filters.person')}
        label={
          people.find((person) => person.userId === userId)?.label ??
          t('filters.everyone')
        }
        isSelected={userId !== undefined}
        onPress={() => {
          setSearchText('');
          setIsOpen(true);
        }}
      />
      <PickerSheet
        isOpen={isOpen}
        isFullHeight={isSearchable}
        title={t('filters.person')}
        closeLabel={t('common:cancel')}
        header={
          isSearchable && (
            <NameSearchField value={searchText} onChange={setSearchText} />
          )
        }
        options={[
          ...(searchText === ''
            ? [{ value: EVERYONE, label: t('filters.everyone') }]
            : []),
          ...matches.map((person) => ({
            value: person.userId,
            label: person.label,
            description: describePerson(person),
          })),
        ]}
        value={userId ?? EVERYONE}
        footer={renderFooter()}
        onSelect={(value) => onChange(value === EVERYONE ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
