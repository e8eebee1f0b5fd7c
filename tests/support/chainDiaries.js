const { randomUUID } = require('node:crypto');
const { makeBackup, makeItem, TODAY } = require('./diaries');

/** A diary of one target behavior and one complete chain, "Long night". */
function chainDiary({ links = 0, ...fields } = {}) {
  const chain = {
    id: randomUUID(),
    title: 'Long night',
    date: TODAY,
    targetItemId: null,
    targetLabelSnapshot: null,
    vulnerabilities: '',
    promptingEvent: '',
    consequences: '',
    changePointLinkId: null,
    solutionSkills: '',
    differentResponse: '',
    status: 'complete',
    updatedAt: `${TODAY}T12:00:00.000Z`,
    ...fields,
  };
  return makeBackup({
    items: [makeItem({ kind: 'target', label: 'Drinking' })],
    chains: [chain],
    chainLinks: Array.from({ length: links }, (_, position) => ({
      id: randomUUID(),
      chainId: chain.id,
      position,
      text: `Step ${position + 1}`,
    })),
  });
}

module.exports = { chainDiary };
