import path from 'node:path';

const configFile = path.join(__dirname, '../web/vite.config.mts');

interface WebServerOptions {
  port: number;
  isProduction: boolean;
  /** Target URL by path prefix. The prefix is stripped. */
  proxyTargets: Record<string, string>;
  /** Awaited when the server closes. On SIGTERM, Vite closes it and then ends the process. */
  onClose: () => Promise<void>;
}

/** Serves the browser app on loopback: with hot reloading, or as a fresh production build. */
export async function startWebServer({
  port,
  isProduction,
  proxyTargets,
  onClose,
}: WebServerOptions): Promise<{ close(): Promise<void> }> {
  const vite = await import('vite');
  const proxy = Object.fromEntries(
    Object.entries(proxyTargets).map(([prefix, target]) => [
      `${prefix}/`,
      { target, rewrite: (url: string) => url.slice(prefix.length) },
    ]),
  );
  const listenOptions = { host: '127.0.0.1', port, strictPort: true, proxy };
  const plugins = [
    {
      name: 'on-close',
      closeServer: ({ reason }: { reason: string }) =>
        reason === 'close' ? onClose() : undefined,
      closePreviewServer: onClose,
    },
  ];
  if (isProduction) {
    await vite.build({ configFile, logLevel: 'warn' });
    return vite.preview({ configFile, plugins, preview: listenOptions });
  }
  const server = await vite.createServer({
    configFile,
    plugins,
    server: listenOptions,
  });
  return server.listen();
}
