const { angerDiary, makeCard } = require('../support/diaries');

module.exports = (test) => {
  test('an empty History leads to today’s card, wherever Today was left', async (app) => {
    await app.startWith(angerDiary({}));
    await app.openDay('2027-01-04');
    await app.tab('History');
    await app.tap('Open the card');
    await app.see('Today, Jan 6');
  });

  test('missing days lead to their cards, and the list follows the month', async (app, expect) => {
    const diary = angerDiary({ '-2': 1, '-6': 2 });
    diary.dayCards[0].note = 'A hard day\nהיום היה קשה!';
    diary.dayCards.push(makeCard('2026-10-30'));
    await app.startWith(diary);
    await app.tab('History');
    await app.see('A hard day');
    const { style } = app.screen.getByText('היום היה קשה!').props;
    expect(app.native.StyleSheet.flatten(style).writingDirection).toBe('rtl');

    await app.tap('No cards for 3 days: Jan 1 – Jan 3. Fill in');
    await app.find('button', 'Monday, January 4, 2027', { disabled: true });
    await app.tap('Saturday, January 2, 2027');
    await app.save('Save draft');
    await app.tap('Back');
    await app.find('button', 'Card of Saturday, January 2, 2027, Draft');
    await app.tap('No card: Tue, Jan 5. Fill in');
    await app.save();
    await app.tap('Delete');
    await app.tap('Delete card');
    await app.tap('No card: Tue, Jan 5. Fill in');
    await app.save('Save draft');
    await app.tap('Back');
    await app.find('button', 'Card of Tuesday, January 5, 2027, Draft');

    await app.tap('Previous month');
    await app.tap('Previous month');
    await app.see('No cards for 61 days: Oct 31 – Dec 30, 2026');
    await app.expectCount('button', /^Card of/, 1);
    await app.tap('Back to this month');
    await app.expectCount('button', /^Card of/, 5);
  });
};
