export const getCountry = jest.fn(() => 'GB');
export const getTimeZone = jest.fn(() => 'UTC');
export const uses24HourClock = jest.fn(() => true);
