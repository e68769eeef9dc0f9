import type { ReactElement } from 'react';

import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { COLORS } from '../../theme/colors';

interface ChoiceRowProps {
  title: string;
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  const icon = isSelected ? (
    <Icon name="checkmark-circle" size={24} color={COLORS.accent} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={COLORS.secondaryText} />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={icon} {...rowProps} />;
}
