import { type ReactElement, type ReactNode, type Ref, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { ScrollToViewContext } from './form-layout';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

interface Props {
  label: string;
  /** Shown beside the label, such as "Optional". */
  note?: string;
  error?: string;
  /** react-hook-form calls `focus` on the first invalid field, which scrolls it into view. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A control with its label above it and its error below. */
export function Field({ label, note, error, ref, children }: Props): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <View ref={viewRef} collapsable={false} style={{ gap: SPACING.sm }}>
      <Row isWrapping>
        <Text variant="strong">{label}</Text>
        {note ? (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Row gap="xs">
          <Icon name="alert-circle" color="danger" size={18} />
          <Text role="alert" variant="captionStrong" color="danger">
            {error}
          </Text>
        </Row>
      ) : null}
    </View>
  );
}
