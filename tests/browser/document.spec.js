const { expect } = require('@playwright/test');
const personal = require('../fixtures/personal-card.json');
const { test } = require('../support/browserTest');
const { makeBackup, seededDiary } = require('../support/diaries');
const { freeWeek } = require('../support/freeWeeks');
const { PAPERS, pagesOn, withWebKitStyles } = require('../support/pdf');
const { daysEnding, htmlOf, reportOf } = require('../support/reports');

const THURSDAY = '2027-01-07';
const PREP = {
  name: 'J.R.',
  topic: 'Saturday night, and whether to stay in the statistics class.',
};
/** WebKit's narrower paper by its shorter one. */
const SMALLEST_PAGE = { width: 654, height: 900 };

const crowded = seededDiary({
  seed: 3,
  days: 20,
  end: THURSDAY,
  noteLength: 1200,
  kinds: { emotion: 18, urge: 15, target: 10, skill: 10, amount: 2, medication: 5 },
  labelOf: (kind, index) =>
    `${index} ${kind} ${['W', '愤', 'worry ', 'i'][index % 4].repeat(40)}`.slice(0, 39) + '!',
});

/** Each table nearly fills a page, and its notes run on. */
const tall = seededDiary({
  seed: 30,
  days: 14,
  end: THURSDAY,
  noteLength: 400,
  kinds: { emotion: 30, urge: 5, target: 3, skill: 12, medication: 2 },
});

function documentOf(diary, days, options = PREP, end = THURSDAY) {
  return htmlOf(reportOf(diary, daysEnding(days, end), THURSDAY), options);
}

const withoutSpaces = (text) => text.normalize('NFKC').replace(/\s/g, '');

/** An engine shrinks the whole page to fit whatever is too wide, so small type shows that too. */
function expectLegible(pages, paper) {
  const margin = paper.format ? 36 : 0;
  for (const { runs, width } of pages) {
    expect(
      runs.filter(
        ({ size, left, right }) => size < 8.99 || left < margin - 1 || right > width - margin + 1,
      ),
    ).toEqual([]);
  }
}

test('the personal week is one page on every paper, with room for a wider font', async ({
  page,
}) => {
  const weeks = [
    documentOf(personal, 4),
    documentOf(personal, 7),
    documentOf(personal, 7, PREP, '2027-01-06'),
  ];
  for (const html of weeks) {
    const wider = html.replace('</style>', 'body { letter-spacing: 0.3px }</style>');
    // Chromium's A4 page is larger both ways than the smallest, so one week is enough for it.
    for (const paper of [PAPERS.letter, PAPERS.webKit, ...(html === weeks[0] ? [PAPERS.a4] : [])]) {
      const pages = await pagesOn(paper, page, paper.format ? html : wider);
      expect(pages).toHaveLength(1);
      expectLegible(pages, paper);
      expect(withoutSpaces(pages[0].text)).toMatch(
        /Suicide5onSat2.*Mon4Tue5Wed6draft.*Examwentfine/,
      );
    }
  }
});

test('30 days take six pages at most, each with the name and dates', async ({ page }) => {
  for (const paper of [PAPERS.a4, PAPERS.webKit]) {
    const pages = await pagesOn(paper, page, documentOf(personal, 30));
    expect(pages.length).toBeLessThanOrEqual(6);
    expectLegible(pages, paper);
    expect(withoutSpaces(pages[0].text)).toMatch(/Dec9Dec16Dec23Dec30.*Dayslogged.*GIVE/);
    pages.forEach(({ text }, index) => {
      expect(withoutSpaces(text)).toMatch(/(Diarycard|Daybyday)J\.R\.·(Dec|Jan)\d+/);
      // WebKit has no footer.
      const has = (words) => withoutSpaces(text).includes(withoutSpaces(words));
      expect(has(`Page ${index + 1} of ${pages.length}`)).toBe(Boolean(paper.format));
      expect(has('J.R. · Dec 9, 2026 – Jan 7, 2027')).toBe(Boolean(paper.format) || index === 0);
    });
  }
});

test('no table is split or lacks its title, and no page is half empty or nameless', async ({
  page,
}) => {
  const longest = { name: 'W'.repeat(120), topic: 'word '.repeat(800), includeChains: true };
  const documents = [
    documentOf(makeBackup(), 7),
    documentOf(personal, 1, PREP, '2027-01-02'),
    documentOf(personal, 8),
    documentOf(personal, 90),
    documentOf(tall, 14),
    documentOf(crowded, 7, longest),
    documentOf(crowded, 10, longest),
  ];
  await page.setViewportSize(SMALLEST_PAGE);
  await page.emulateMedia({ media: 'print' });

  for (const html of documents) {
    const pages = await pagesOn(PAPERS.webKit, page, html);
    expectLegible(pages, PAPERS.webKit);
    for (const { text } of pages) expect(withoutSpaces(text)).toMatch(/(J\.R\.|W{120})·/);
    for (const { runs, height } of pages.slice(0, -1))
      expect(Math.max(...runs.map((run) => run.fromTop))).toBeGreaterThan(height / 2);

    // WebKit repeats no header, so each table must end on the page that it starts on.
    await page.setContent(withWebKitStyles(html));
    const tables = await page.locator('table').evaluateAll((all) =>
      all.map((table, index) => {
        const title = index === 0 ? document.querySelector('h1') : table.previousElementSibling;
        const height = table.getBoundingClientRect().bottom - title.getBoundingClientRect().top;
        return { height, title: title.textContent, header: table.tHead.textContent };
      }),
    );
    expect(tables.length).toBeGreaterThan(0);
    for (const { height, title, header } of tables) {
      expect(height).toBeLessThanOrEqual(SMALLEST_PAGE.height);
      expect(title).toMatch(/(J\.R\.|W{120}) · \w+ \d+.*, 202[67]$/);
      expect(header).toMatch(/\w{3} \d+/);
    }
  }
});

test('on any weekday, page one of the free report has the last 7 days and the table', async ({
  page,
}) => {
  let checked = 0;
  for (let seed = 1; seed <= 7; seed++) {
    const { diary, range, today, topic, mustShow } = freeWeek(seed);
    const html = htmlOf(reportOf(diary, range, today), { topic });
    const [pageOne] = await pagesOn(PAPERS.webKit, page, html, '1');
    const text = withoutSpaces(pageOne.text);
    expect(
      mustShow.filter((words) => !text.includes(withoutSpaces(words))),
      `seed ${seed}`,
    ).toEqual([]);
    expect(text, `seed ${seed}`).toMatch(/Mon4.*Change.*Yes,ofdaysanswered/);
    checked += mustShow.length;
  }
  expect(checked).toBeGreaterThan(100);
});

/** Runs in the page: words that break across lines, and words that leave their table cell. */
function faultsInWords() {
  const faults = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const cell = node.parentElement.closest('td, th')?.getBoundingClientRect();
    for (const { 0: word, index } of node.data.matchAll(/[A-Za-z0-9.]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      const isBroken = boxes.some((box) => box.top !== boxes[0].top);
      const isOutside =
        cell && boxes.some((box) => box.left < cell.left || box.right > cell.right + 0.5);
      if (isBroken || isOutside) faults.push(word);
    }
  }
  return faults;
}

test('on a phone the preview has whole words and no sideways scrolling', async ({ page }) => {
  const widthInUse = () => page.evaluate(() => document.documentElement.scrollWidth);
  for (const width of [320, 390]) {
    await page.setViewportSize({ width, height: 844 });
    for (const days of [7, 14]) {
      await page.setContent(documentOf(personal, days));
      expect(await page.evaluate(faultsInWords)).toEqual([]);
      expect(await widthInUse()).toBe(width);
    }
    await page.setContent(documentOf(crowded, 7, { name: 'W'.repeat(120) }));
    expect(await widthInUse()).toBe(width);
  }
});

test('what is previewed is what is printed, and typed text stays text', async ({
  app,
  page,
  context,
}) => {
  const markup = '<img src=x onerror="alert(1)"><script>alert(1)</script>';
  const diary = seededDiary({ seed: 1, days: 1, kinds: { urge: 1 } });
  diary.dayCards[0].note = `${markup}\nהיום היה קשה!`;
  Object.assign(diary.settings, { reportName: markup, toTalkAbout: markup });
  await app.startWith(diary);
  await app.tab('Reports');
  await app.tap('Preview');
  const html = await app.printedHtml(() => app.tap('Print'));
  expect(await page.getByTitle('Report').getAttribute('srcdoc')).toBe(html);
  expect(await app.printedHtml(() => app.tap('Share PDF'))).toBe(html);

  const sheet = await context.newPage();
  await sheet.setContent(html);
  await expect(sheet.getByText(markup)).toHaveCount(3);
  await expect(sheet.locator('script, img, [src], [href]')).toHaveCount(0);
  await expect(sheet.locator('meta[http-equiv]')).toHaveAttribute('content', /^default-src 'none'/);
  await expect(sheet.getByText(markup).last()).toHaveCSS('direction', 'ltr');
  await expect(sheet.getByText('היום היה קשה!')).toHaveCSS('direction', 'rtl');
});
