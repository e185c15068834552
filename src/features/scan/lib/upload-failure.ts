import type { ApiError } from '@/api/errors';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/design';

export type UploadFailure =
  | 'unsent'
  | 'timeout'
  | 'server_error'
  | 'rate_limited'
  | 'quota_exceeded'
  | 'invalid_photo'
  | 'invalid_time';

interface UploadFailureDetails {
  /** Whether the same request can succeed later without an action from the user. */
  isTransient: boolean;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The reason in a History row. */
  summary: string;
}

export const UPLOAD_FAILURES: Record<UploadFailure, UploadFailureDetails> = {
  unsent: {
    isTransient: true,
    icon: 'cloud-offline',
    tone: 'neutral',
    title: 'You’re offline',
    message: 'Keep this photo and we’ll send it when you’re back online.',
    summary: 'Sends when online',
  },
  timeout: {
    isTransient: true,
    icon: 'hourglass',
    tone: 'warning',
    title: 'This is taking too long',
    message: 'Your photo is safe, and a retry won’t use another scan.',
    summary: 'Timed out, will retry',
  },
  server_error: {
    isTransient: true,
    icon: 'alert-circle',
    tone: 'danger',
    title: 'Something went wrong',
    message: 'The problem is on our side, and a retry won’t use another scan.',
    summary: 'Not read yet, will retry',
  },
  rate_limited: {
    isTransient: true,
    icon: 'speedometer',
    tone: 'warning',
    title: 'Too many photos in a row',
    message: 'Your photo is safe. Retry in a moment.',
    summary: 'Too many photos, will retry',
  },
  quota_exceeded: {
    isTransient: false,
    icon: 'lock-closed',
    tone: 'accent',
    title: 'Daily limit reached',
    message: 'Your photo is kept. Send it with your next free scan, or with Premium.',
    summary: 'Daily limit reached',
  },
  invalid_photo: {
    isTransient: false,
    icon: 'image',
    tone: 'danger',
    title: 'We couldn’t use that photo',
    message: 'Take a new one. This didn’t use a scan.',
    summary: 'Needs a new photo',
  },
  invalid_time: {
    isTransient: false,
    icon: 'time',
    tone: 'danger',
    title: 'Your phone’s clock looks wrong',
    message: 'Set the date and time to automatic in Settings, then take a new photo.',
    summary: 'Phone’s clock was wrong',
  },
};

export function classifyUploadError({ code, field }: ApiError): UploadFailure {
  switch (code) {
    case 'network_error':
    case 'unauthenticated':
      return 'unsent';
    case 'timeout':
    case 'rate_limited':
    case 'quota_exceeded':
      return code;
    case 'invalid_photo':
    case 'photo_too_large':
    case 'request_too_large':
    case 'invalid_request':
      return field === 'takenAt' || field === 'timezone' ? 'invalid_time' : 'invalid_photo';
    default:
      return 'server_error';
  }
}
