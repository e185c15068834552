import { formatTrialTimeLeft } from '@/features/car-finder/lib/trial';

const now = new Date('2027-01-12T15:00:00Z');

it('gives 30 days to a trial that started after the last clock tick', () => {
  expect(formatTrialTimeLeft('2027-02-11T15:00:40Z', now)).toBe('Trial: 30 days left');
});

it('names the last day', () => {
  expect(formatTrialTimeLeft('2027-01-13T09:00:00Z', now)).toBe('Trial: last day');
});
