import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const { resolve } = createRequire(import.meta.url);

// The "compat" runtime avoids relaxed SIMD, so it runs on Node 20 and gives the same numbers on every processor.
const COPIED = {
  'litert.js': '@litertjs/core/wasm/litert_wasm_compat_internal.js',
  'litert.wasm': '@litertjs/core/wasm/litert_wasm_compat_internal.wasm',
  'detector.tflite': '@mediapipe/face_detection/face_detection_full_range_sparse.tflite',
};

const ATTENTION_MESH = { packedIn: '@mediapipe/face_mesh/face_mesh_solution_packed_assets.data', bytes: 2_495_952 };

// The mesh hands each eye to a small network of its own through operations that only MediaPipe has. LiteRT skips
// those without an error, so the model is cut around them, at these tensors, and traceEyes.ts joins the parts.
const PARTS = {
  'mesh.tflite': { input: 0, outputs: [186, 710, 35] },
  'leftEye.tflite': { input: 200, outputs: [700] },
  'rightEye.tflite': { input: 201, outputs: [704] },
};

/** Field numbers in TensorFlow Lite's FlatBuffers schema. */
const MODEL = { subgraphs: 2 };
const GRAPH = { inputs: 1, outputs: 2, operators: 3 };
const OPERATOR = { inputs: 1, outputs: 2 };

/** A copy of the model that runs only from `input` to `outputs`. Its lists only shrink, so nothing has to move. */
function cut(whole, { input, outputs }) {
  const model = Buffer.from(whole);
  const number = (at) => model.readInt32LE(at);
  const follow = (at) => at + number(at);
  const listAt = (table, field) => follow(table + model.readUInt16LE(table - number(table) + 4 + 2 * field));
  const slots = (table, field) => {
    const list = listAt(table, field);
    return Array.from({ length: number(list) }, (_, i) => list + 4 * (i + 1));
  };
  const graph = follow(slots(follow(0), MODEL.subgraphs)[0]);
  const rewrite = (field, items, stored = (item) => item) => {
    model.writeInt32LE(items.length, listAt(graph, field));
    slots(graph, field).forEach((slot, i) => model.writeInt32LE(stored(items[i], slot), slot));
  };

  const needed = new Set(outputs);
  const operators = [];
  for (const operator of slots(graph, GRAPH.operators).map(follow).reverse()) {
    const made = slots(operator, OPERATOR.outputs).map(number);
    if (!made.some((tensor) => tensor !== input && needed.has(tensor))) continue;
    for (const slot of slots(operator, OPERATOR.inputs)) needed.add(number(slot));
    operators.unshift(operator);
  }
  rewrite(GRAPH.inputs, [input]);
  rewrite(GRAPH.outputs, outputs);
  rewrite(GRAPH.operators, operators, (operator, slot) => operator - slot);
  return model;
}

/** Writes the face models and their runtime, so that the installed command needs none of the packages they come in. */
export async function writeFaceModels(folder) {
  await mkdir(folder, { recursive: true });
  // LiteRT insists on the ending .js, and its script is CommonJS.
  await writeFile(join(folder, 'package.json'), JSON.stringify({ type: 'commonjs' }));
  for (const [name, source] of Object.entries(COPIED)) await copyFile(resolve(source), join(folder, name));
  const whole = (await readFile(resolve(ATTENTION_MESH.packedIn))).subarray(0, ATTENTION_MESH.bytes);
  for (const [name, part] of Object.entries(PARTS)) await writeFile(join(folder, name), cut(whole, part));
}
