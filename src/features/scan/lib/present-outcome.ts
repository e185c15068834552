/** An upload's outcome opens a screen if the user is waiting for it, and a toast otherwise. */
import { StackActions } from '@react-navigation/native';

import type { ScanDetail } from '@/api/types';
import type { ShowToast, Toast } from '@/components/toast';
import { LOW_CONFIDENCE_WARNING, VERDICT_BADGES } from '@/constants/verdicts';
import { UPLOAD_FAILURES, type UploadFailure } from '@/features/scan/lib/upload-failure';
import { hasStayExpired } from '@/lib/deadlines';
import { describeSide, findSideVerdict } from '@/lib/sides';
import { navigationRef } from '@/navigation/navigation-ref';
import type { RootStackParamList } from '@/navigation/routes';

export function presentResult(scan: ScanDetail, now: Date, showToast: ShowToast): void {
  const destination: ['Verdict', RootStackParamList['Verdict']] | ['Retake', undefined] =
    scan.verdict ? ['Verdict', { scanId: scan.id, isReadOnly: false }] : ['Retake', undefined];
  const [routeName, params] = destination;
  const analyzingRoute = findAnalyzingRoute(scan.id);

  if (analyzingRoute) {
    navigationRef.dispatch({ ...StackActions.replace(routeName, params), ...analyzingRoute });
    return;
  }
  showToast({
    ...summarizeResult(scan, now),
    action: {
      label: 'View',
      onPress: () => navigationRef.dispatch(StackActions.push(routeName, params)),
    },
  });
}

export function presentFailure(scanId: string, failure: UploadFailure, showToast: ShowToast): void {
  const { isTransient, title } = UPLOAD_FAILURES[failure];
  if (findAnalyzingRoute(scanId)) {
    if (failure === 'quota_exceeded') {
      navigationRef.navigate('Paywall', { reason: 'quota' });
    }
  } else if (!isTransient) {
    showToast({
      message: `Pending scan not sent. ${title}.`,
      tone: 'warning',
      action: {
        label: 'View',
        onPress: () => navigationRef.navigate('Tabs', { screen: 'History' }, { pop: true }),
      },
    });
  }
}

function summarizeResult(scan: ScanDetail, now: Date): Toast {
  if (scan.verdict === null) {
    return { message: 'We couldn’t read your pending scan', tone: 'warning' };
  }
  const side = scan.headlineSide ?? 'both';
  const subject = [scan.address ?? 'Your pending scan', describeSide(side)?.toLowerCase()]
    .filter(Boolean)
    .join(', ');
  const sideVerdict = findSideVerdict(scan, side);
  // The verdict is for the time of the photo, which can be long past.
  if (sideVerdict && hasStayExpired(scan, sideVerdict, now)) {
    return { message: `${subject}: parking time has run out`, tone: 'danger' };
  }
  if (scan.isLowConfidence) {
    return { message: `${subject}: ${LOW_CONFIDENCE_WARNING}`, tone: 'warning' };
  }
  const { label, tone } = VERDICT_BADGES[scan.verdict];
  return { message: `${subject}: ${label}`, tone };
}

/** Returns the keys that address an action to the scan's Analyzing screen, if it is open. */
function findAnalyzingRoute(scanId: string): { source: string; target: string } | null {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  const route = state?.routes.find(
    ({ name, params }) =>
      name === 'Analyzing' && params && 'scanId' in params && params.scanId === scanId,
  );
  return state && route ? { source: route.key, target: state.key } : null;
}
