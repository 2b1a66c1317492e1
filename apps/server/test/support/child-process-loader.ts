// Vitest compiles TypeScript in its own process only. The server's child processes inherit this loader.
process.execArgv = ['--import', 'tsx'];
