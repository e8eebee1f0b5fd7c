const { createServer } = require('node:http');
const sirv = require('sirv');

/** A plain static server on this machine only. Resolves to its address and a way to stop it. */
function serve(folder, port = 0) {
  const server = createServer(sirv(folder, { etag: true }));
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({
        url: `http://127.0.0.1:${server.address().port}/`,
        close: () => server.close().closeAllConnections(),
      }),
    );
  });
}

module.exports = { serve };

if (require.main === module) {
  serve('dist', Number(process.argv[2] ?? 8080)).then(({ url }) =>
    console.log(`Serving dist/ at ${url}`),
  );
}
