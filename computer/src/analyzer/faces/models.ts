import { loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { builtPath } from '../../builtPath';

type ModelName = 'detector' | 'mesh' | 'leftEye' | 'rightEye';

const compiled: Partial<Record<ModelName, Promise<CompiledModel>>> = {};
let runtime: Promise<void> | undefined;

function modelFile(name: string): string {
  return join(builtPath('models'), name);
}

/** LiteRT loads itself as in a web worker. The disguise comes off afterwards, or it would fool the HEIC decoder too. */
async function startRuntime(): Promise<void> {
  const webWorker = {
    self: { Module: { locateFile: () => modelFile('litert.wasm'), print: () => {}, printErr: () => {} } },
    importScripts: (path: string) => Object.assign(webWorker.self, { ModuleFactory: createRequire(path)(path) }),
  };
  const { warn } = console;
  Object.assign(globalThis, webWorker);
  // It warns that Node has no WebGPU, and has no setting to stop it looking.
  console.warn = () => {};
  try {
    await loadLiteRt(modelFile('litert.js'));
  } finally {
    console.warn = warn;
    for (const name of Object.keys(webWorker)) Reflect.deleteProperty(globalThis, name);
  }
}

async function compile(name: ModelName): Promise<CompiledModel> {
  await (runtime ??= startRuntime());
  return loadAndCompile(await readFile(modelFile(`${name}.tflite`)), { accelerator: 'wasm' });
}

/** Once in each thread. */
export function loadModel(name: ModelName): Promise<CompiledModel> {
  return (compiled[name] ??= compile(name));
}

export async function runModel<Outputs extends Float32Array[]>(
  name: ModelName,
  values: Float32Array<ArrayBuffer>,
): Promise<Outputs> {
  const model = await loadModel(name);
  const input = new Tensor(values, model.getInputDetails()[0]!.shape);
  const outputs = await model.run(input).finally(() => input.delete());
  const results = outputs.map((output) => output.toTypedArray());
  for (const output of outputs) output.delete();
  return results as Outputs;
}
