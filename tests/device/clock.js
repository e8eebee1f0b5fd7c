const RealDateTimeFormat = Intl.DateTimeFormat;

/** Hermes on an iPhone set to the 12-hour clock: the switch wins, and parts are mere guesses. */
function standInForHermes(timeZone) {
  Intl.DateTimeFormat = function DateTimeFormat(locale, options) {
    const { format } = new RealDateTimeFormat(locale, { ...options, timeZone, hour12: true });
    return { format, formatToParts: (date) => [{ type: 'literal', value: format(date) }] };
  };
}

module.exports = () => {
  afterEach(() => {
    Intl.DateTimeFormat = RealDateTimeFormat;
    jest.useRealTimers();
  });

  test.each([
    ['America/New_York', '2027-01-06T05:00:00Z', '2027-01-06', 0],
    ['America/New_York', '2027-01-06T20:30:00Z', '2027-01-06', 15],
    ['America/New_York', '2027-01-01T04:59:59Z', '2026-12-31', 23],
    ['Asia/Kathmandu', '2027-01-06T22:14:59Z', '2027-01-07', 3],
    ['Asia/Kathmandu', '2027-01-06T22:15:00Z', '2027-01-07', 4],
    // The nights on which the clocks change.
    ['America/New_York', '2027-03-14T07:59:00Z', '2027-03-14', 3],
    ['America/New_York', '2027-03-14T08:00:00Z', '2027-03-14', 4],
    ['America/New_York', '2027-11-07T08:59:00Z', '2027-11-07', 3],
    ['America/New_York', '2027-11-07T09:00:00Z', '2027-11-07', 4],
  ])('in %s, %s is %s at hour %i', (zone, now, today, hour) => {
    standInForHermes(zone);
    jest.useFakeTimers({ now: new Date(now) });
    const { useClockStore } = require('../../src/store/clockStore');
    useClockStore.getState().tick();
    expect(useClockStore.getState()).toMatchObject({ today, hour });
  });
};
