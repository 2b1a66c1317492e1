import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import sharp from 'sharp';
import { type EncodedPhoto, encodePhoto } from '../../src/features/photos/encode-photo';
import type { Gender, Portrait } from './demo-candidate';

const SIZE_PIXELS = 320;
const BACKGROUND_COLORS = ['d8ecd3', 'd0e4f5', 'f6dcd8', 'e3ddf4'];

type Part = 'hair' | 'beard' | 'body' | 'brows' | 'eyes' | 'glasses' | 'lips';

/** Takes the style's variant numbers, separated by spaces. */
function listVariants<Name extends Part>(numbers: string): notionists.Options[Name] {
  return numbers.split(' ').map((number) => `variant${number}`) as notionists.Options[Name];
}

/** Leaves out sunglasses, grimaces, gestures and props, which nobody puts on a CV. */
const COMMON_OPTIONS: notionists.Options = {
  body: listVariants<'body'>('02 03 04 05 06 07 08 09 10 13 14 16 17 21 23'),
  brows: listVariants<'brows'>('01 05 06 07 12'),
  eyes: listVariants<'eyes'>('04 05'),
  lips: listVariants<'lips'>('03 14 17 22 23 25'),
  glasses: listVariants<'glasses'>('03 08 11'),
  glassesProbability: 18,
  gestureProbability: 0,
  bodyIconProbability: 0,
};

const GENDER_OPTIONS: Record<Gender, notionists.Options> = {
  feminine: {
    hair: listVariants<'hair'>('02 08 10 23 28 36 37 39 41 45 46 47 48 57 58 59'),
    beardProbability: 0,
  },
  masculine: {
    hair: listVariants<'hair'>('01 05 06 07 09 13 15 16 22 25 27 31 32 33 34 35 49 54 55 60'),
    beard: listVariants<'beard'>('02'),
    beardProbability: 20,
  },
};

const photosBySeed = new Map<string, Promise<EncodedPhoto>>();

async function drawPortrait(seed: string, gender: Gender): Promise<EncodedPhoto> {
  const svg = createAvatar(notionists, {
    seed,
    size: SIZE_PIXELS,
    scale: 120,
    backgroundColor: BACKGROUND_COLORS,
    ...COMMON_OPTIONS,
    ...GENDER_OPTIONS[gender],
  }).toString();
  return encodePhoto(await sharp(Buffer.from(svg)).png().toBuffer());
}

/** Memoized, because encoding is the slowest part of seeding. */
export function getPortraitPhoto({ gender, index }: Portrait): Promise<EncodedPhoto> {
  const seed = `${index}-${gender}`;
  const photo = photosBySeed.get(seed) ?? drawPortrait(seed, gender);
  photosBySeed.set(seed, photo);
  return photo;
}
