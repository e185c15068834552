export const queryKeys = {
  user: ['user'],
  usage: ['usage'],
  spot: ['spot'],
  history: ['history'],
  scans: ['scans'],
  scan: (scanId: string) => ['scans', scanId] as const,
  plans: ['plans'],
  permissions: ['permissions'],
} as const;
