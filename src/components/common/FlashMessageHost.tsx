import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideFlashMessage } from '../../hooks/flashMessage';
import type { FlashMessageOptions } from '../../hooks/flashMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/layout';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** Keeps the message clear of the tab bar and of a screen's footer button. */
const BOTTOM_OFFSET = 80;

function MessageBar({ message: { content } }: { message: FlashMessageOptions }): ReactElement {
  const { t } = useTranslation();
  const { text, action, isError } = content;
  useAnnouncement(action ? `${text} ${action.label}` : text);
  return (
    <Row
      wraps={action !== undefined}
      style={[styles.bar, isError && { borderColor: COLORS.error }]}
    >
      <Text role="alert" style={styles.text}>
        {text}
      </Text>
      <Row>
        {action && (
          <Button
            label={action.label}
            size="small"
            onPress={() => {
              hideFlashMessage(content);
              action.onPress();
            }}
          />
        )}
        {isError && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={() => hideFlashMessage(content)}
          />
        )}
      </Row>
    </Row>
  );
}

/** Displays the messages of showFlashMessage. */
export function FlashMessageHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ bottom: insets.bottom + BOTTOM_OFFSET }}
      // The library's hide animation would also clear a message that is shown while it runs.
      animated={false}
      hideOnPress={false}
      MessageComponent={MessageBar}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: COLORS.onBadge,
    borderColor: COLORS.secondaryText,
    borderRadius: RADII.card,
    borderWidth: 1,
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1 },
});
