import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const VALUE_COUNT = 2 ** 32;

/** Returns a replacement for Math.random whose sequence depends only on `seed`. */
export function createSeededRandom(seed) {
	// The first outputs for neighbouring seeds are nearly equal until the generator has jumped ahead.
	const generator = xoroshiro128plus(seed).jump();
	return () => unsafeUniformIntDistribution(0, VALUE_COUNT - 1, generator) / VALUE_COUNT;
}
