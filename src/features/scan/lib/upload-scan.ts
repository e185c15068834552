import { type ApiConnection, REQUEST_TIMEOUT_MS } from '@/api/client';
import { createScan, getScan } from '@/api/endpoints';
import { ApiError } from '@/api/errors';
import type { ScanDetail, ScanMetadata } from '@/api/types';
import { runWithTimeout } from '@/lib/timeout';
import type { PhotoFiles } from '@/services';

const POLL_INTERVAL_MS = 1000;

/** Returns the scan once it is done or unreadable. One timeout covers the upload and the polling. */
export function uploadScan(
  api: ApiConnection,
  photoFiles: PhotoFiles,
  metadata: ScanMetadata,
  cancelSignal: AbortSignal,
): Promise<ScanDetail> {
  async function fetchResult(signal: AbortSignal): Promise<ScanDetail> {
    const photo = await photoFiles.getUploadPart(metadata.id);
    if (photo === null) {
      throw new ApiError('invalid_photo', `Scan ${metadata.id} has no photo file`);
    }
    let scan = await createScan(api, metadata, photo, signal);
    while (scan.status === 'analyzing') {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      if (signal.aborted) {
        throw new ApiError('timeout', `Scan ${scan.id} still has status analyzing`);
      }
      scan = await getScan(api, scan.id, signal);
    }
    if (scan.failureReason === 'server_error') {
      throw new ApiError('internal_error', `Scan ${scan.id} has failureReason server_error`);
    }
    return scan;
  }

  return runWithTimeout(REQUEST_TIMEOUT_MS, fetchResult, cancelSignal);
}
