const { angerDiary } = require('../support/diaries');

module.exports = (test) => {
  test('days of 4, missing, 0 and blank average 2.0 with gaps in the chart', async (app) => {
    await app.startWith(angerDiary({ '-3': 4, '-1': 0, 0: null }), { pro: true });
    await app.tab('Reports');
    await app.tap('7 days', 'radio');
    await app.find('listitem', /^Anger\. This period: 2\.0 2 answered/);
    await app.find('img', 'Anger by day. Jan 3: 4, Jan 5: 0. The other days have no answer.');
    await app.see(/The missing days include 3 days before the first card/);

    await app.tap('Missing days: Mon, Jan 4');
    await app.answer('Anger', 5);
    await app.save();
    await app.tap('Back');
    await app.find('listitem', /^Anger\. This period: 3\.0 3 answered/);
  });

  for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test(`a range across a clock change is the dates picked, in ${zone}`, async (app, expect) => {
      await app.firstRun({ zone });
      await app.buyPro();
      await app.customRange('2026-09-26', '2026-11-20');
      await app.tap('Pick the end on a calendar');
      await app.tap('Monday, November 2, 2026');
      await app.expectValue('End date', '2026-11-02');
      const text = await app.printedText();
      expect(text).toContain('This period: Sep 26 – Nov 2, 2026 (38 days)');
      expect(text).toContain('Sat Sep 26 Missing Sun Sep 27 Missing Mon Sep 28');
      expect(text).toContain('Sat Oct 31 Missing Sun Nov 1 Missing Mon Nov 2 Missing Nothing');
    });
  }
};
