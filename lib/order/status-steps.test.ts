import { listStatusSteps } from './status-steps';

describe('listStatusSteps', () => {
  it.each([
    ['submitted', 'pickup', ['confirmed', 'readyForPickup', 'collected']],
    ['submitted', 'delivery', ['confirmed', 'shipped']],
    ['partlyShipped', 'delivery', ['shipped']],
    ['cancelled', 'pickup', []],
  ] as const)('lists what follows %s for %s', (status, fulfilment, expectedStatuses) => {
    const steps = listStatusSteps({ status, fulfilment, statusHistory: [] });

    expect(steps.map((step) => step.status)).toEqual(expectedStatuses);
  });
});
