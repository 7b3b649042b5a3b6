import { Text } from '@mantine/core';

/** Text that a person typed: it keeps its line breaks, and a long word wraps. */
export const UserText = Text.withProps({ style: { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } });
