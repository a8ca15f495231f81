import { MemoryFiles } from '../standIns/memoryFiles';

const CACHE_NAME = 'stoopside.keptFiles';

/** Keeps unsent files in the browser's storage, so that they outlast a reload. */
export class BrowserFiles extends MemoryFiles {
  protected override async read(uri: string): Promise<Blob> {
    const kept = await caches.match(uri, { cacheName: CACHE_NAME });
    return kept ? kept.blob() : super.read(uri);
  }

  override async keep(uri: string, id: string): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(id, new Response(await this.read(uri)));
  }

  override async discard(id: string): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await Promise.all([cache.delete(id), super.discard(id)]);
  }

  override async clear(): Promise<void> {
    await Promise.all([caches.delete(CACHE_NAME), super.clear()]);
  }
}
