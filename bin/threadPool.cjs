// Photos are decoded in Node's thread pool, whose size is fixed before any ES module runs. The default is four.
process.env.UV_THREADPOOL_SIZE ??= String(require('node:os').availableParallelism() + 4);
