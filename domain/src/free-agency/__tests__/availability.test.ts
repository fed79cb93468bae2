import { NO_AVAILABILITY, toggleSlotRange } from '../availability';

const WEEKEND_EVENINGS = { weekdays: ['sat', 'sun'], dayParts: ['evening'] };

describe('toggleSlotRange', () => {
  it('completes a range that is partly selected', () => {
    const availability = { ...NO_AVAILABILITY, sat: ['morning', 'evening'] };

    expect(toggleSlotRange(availability, WEEKEND_EVENINGS)).toEqual({
      ...NO_AVAILABILITY,
      sat: ['morning', 'evening'],
      sun: ['evening'],
    });
  });

  it('removes only the slots of a range that is wholly selected', () => {
    const availability = { ...NO_AVAILABILITY, sat: ['morning', 'evening'], sun: ['evening'] };

    expect(toggleSlotRange(availability, WEEKEND_EVENINGS)).toEqual({
      ...NO_AVAILABILITY,
      sat: ['morning'],
    });
  });
});
