import { useEffect, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Book } from '@/domain/records';
import { buildReel } from '@/domain/roulette/roulette';

const SPIN_MS = 2_400;
const TRAVEL = 18;
/** The number of covers on screen on each side of the centre. */
const SIDE_COUNT = 2;
const VISIBLE_COUNT = 2 * SIDE_COUNT + 1;

interface ReelState {
  books: Book[];
  startIndex: number;
  endIndex: number;
  phase: 'waiting' | 'spinning' | 'settled';
}

export interface Spin {
  books: Book[];
  position: SharedValue<number>;
  isSpinning: boolean;
  /** Null until a spin has settled. */
  pickedBook: Book | null;
  /** With `isReversed` the covers move to the right. */
  spin(isReversed?: boolean): void;
}

/** `candidates` must not be empty. The reel is random, so the cover that it stops on is too. */
export function useSpin(candidates: readonly Book[]): Spin {
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(SIDE_COUNT);
  const [reel, setReel] = useState<ReelState>(() => ({
    books: buildReel([], candidates, VISIBLE_COUNT, 0),
    startIndex: SIDE_COUNT,
    endIndex: SIDE_COUNT,
    phase: 'waiting',
  }));

  useEffect(() => {
    if (reel.phase !== 'spinning') {
      return undefined;
    }
    const duration = isMotionReduced ? 0 : SPIN_MS;
    position.set(reel.startIndex);
    position.set(withTiming(reel.endIndex, { duration, easing: Easing.out(Easing.cubic) }));
    const timer = setTimeout(() => setReel({ ...reel, phase: 'settled' }), duration);
    return () => clearTimeout(timer);
  }, [reel, position, isMotionReduced]);

  function spin(isReversed = false): void {
    if (reel.phase === 'spinning') {
      return;
    }
    const visible = reel.books.slice(reel.endIndex - SIDE_COUNT, reel.endIndex + SIDE_COUNT + 1);
    const orient = (books: Book[]) => (isReversed ? books.reverse() : books);
    const books = orient(
      buildReel(orient(visible), candidates, TRAVEL + VISIBLE_COUNT, Math.random()),
    );
    const startIndex = isReversed ? TRAVEL + SIDE_COUNT : SIDE_COUNT;
    const endIndex = isReversed ? SIDE_COUNT : TRAVEL + SIDE_COUNT;
    setReel({ books, startIndex, endIndex, phase: 'spinning' });
  }

  return {
    books: reel.books,
    position,
    isSpinning: reel.phase === 'spinning',
    pickedBook: reel.phase === 'settled' ? reel.books[reel.endIndex]! : null,
    spin,
  };
}
