const { transform } = require('esbuild');

/** Metro's minifier. Terser, its default, takes as long as the whole rest of a cold build. */
module.exports = async function minify({ code, map, filename }) {
  const mapComment = `//# sourceMappingURL=data:application/json;base64,${Buffer.from(JSON.stringify(map ?? {})).toString('base64')}`;
  const result = await transform(map ? `${code}\n${mapComment}` : code, {
    minify: true,
    legalComments: 'none',
    sourcefile: filename,
    sourcemap: Boolean(map) && 'external',
  });
  return { code: result.code.trimEnd(), map: map && JSON.parse(result.map) };
};
