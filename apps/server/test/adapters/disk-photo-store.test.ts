import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createDiskPhotoStore } from '../../src/adapters/disk-photo-store';
import { definePhotoStoreTests } from './photo-store-suite';

const photoDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-photos-'));
afterAll(() => rm(photoDirectory, { recursive: true }));

definePhotoStoreTests(await createDiskPhotoStore(photoDirectory));
