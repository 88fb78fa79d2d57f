import { compile, isServerSource } from './compile.js';

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!isServerSource(url)) return loaded;
  const { code } = await compile(String(loaded.source), url);
  return { ...loaded, source: code };
}
