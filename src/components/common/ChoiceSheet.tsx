import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLORS } from '../../theme/colors';

import { Button } from './Button';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import type { Option } from './OptionButton';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<TValue> {
  title: string;
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Picks one of more options than a SegmentedControl can hold. */
export function ChoiceSheet<TValue extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<TValue>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              title={option.label}
              role="radio"
              aria-checked={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? COLORS.accent : COLORS.secondaryText}
                />
              }
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </ListCard>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
