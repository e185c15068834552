import moment from 'moment';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/app-text';
import { TextButton, type TextButtonProps } from '@/components/text-button';
import { useNow } from '@/hooks/use-now';
import { SECOND_MS } from '@/lib/time';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Counts down from its mount, then becomes a button. Change its `key` to restart it. */
export function ResendButton(buttonProps: Omit<TextButtonProps, 'label'>): ReactElement {
  const now = useNow(SECOND_MS);
  const [mountedAt] = useState(now);
  const remainingMs = RESEND_DELAY_MS - (now.getTime() - mountedAt.getTime());

  if (remainingMs < SECOND_MS) {
    return <TextButton label="Resend code" {...buttonProps} />;
  }
  return <AppText color="neutral">Resend in {moment.utc(remainingMs).format('m:ss')}</AppText>;
}
