import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowSummary } from '@/features/own-cv/row-summaries';
import { useBoundField } from '@/lib/form/form-context';
import { Button, IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { ListGroup, ListRow } from '@/ui/list';

interface RowCardProps {
  label: string;
  summary: RowSummary | undefined;
  onRemove: () => void;
  children: ReactNode;
}

/** Starts collapsed if the row is valid, and never collapses again, so no error is ever hidden. */
function RowCard({ label, summary, onRemove, children }: RowCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(summary === undefined);
  return (
    <ListGroup role="group" aria-label={label}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {summary && !isExpanded ? (
            <ListRow
              {...summary}
              aria-expanded={false}
              trailing={<Icon icon={Pencil} color="muted" />}
              onPress={() => setIsExpanded(true)}
            />
          ) : (
            <ListRow title={label} />
          )}
        </View>
        <IconButton
          icon={Trash}
          iconSize={20}
          label={t('removeItem', { label })}
          onPress={onRemove}
          className="-mr-2"
        />
      </View>
      {isExpanded && <View className="gap-3 py-3">{children}</View>}
    </ListGroup>
  );
}

interface RowListFieldProps<Row> {
  section: 'experiences' | 'education' | 'slots';
  limit: number;
  hint: string;
  createRow: () => Row;
  /** Returns undefined for a row that needs the user's attention. */
  summarizeRow: (row: Row) => RowSummary | undefined;
  renderFields: (index: number, row: Row) => ReactNode;
}

/** The rows of the enclosing list field, each on a card that expands to its fields. */
export function RowListField<Row extends { id: string }>({
  section,
  limit,
  hint,
  createRow,
  summarizeRow,
  renderFields,
}: RowListFieldProps<Row>): ReactNode {
  const { t } = useTranslation('editor');
  const { value: rows, error, onChange } = useBoundField<Row[]>();
  const isFull = rows.length >= limit;

  return (
    <Field
      isLabelHidden
      label={t(`sections.${section}`)}
      hint={isFull ? t('selection.full', { limit }) : hint}
      error={error}
    >
      <View className="gap-3">
        {rows.map((row, index) => (
          <RowCard
            key={row.id}
            label={t(`${section}.row`, { position: index + 1 })}
            summary={summarizeRow(row)}
            onRemove={() => onChange(rows.filter(({ id }) => id !== row.id))}
          >
            {renderFields(index, row)}
          </RowCard>
        ))}
        <Button
          variant="soft"
          icon={Plus}
          label={t(`${section}.add`)}
          isDisabled={isFull}
          onPress={() => onChange([...rows, createRow()])}
        />
      </View>
    </Field>
  );
}
