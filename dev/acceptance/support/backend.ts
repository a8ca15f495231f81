/** The test server and its factories, which environment.cjs loaded outside the sandbox. */
import type * as Testing from '../../testing';

declare const serverSide: typeof Testing;

export const {
  buildDocument,
  buildPdfOfSize,
  createCommunity,
  createDirectChat,
  createFullHang,
  createHang,
  createHangWithChat,
  createMember,
  createUser,
  metersNorthOf,
  postHang,
  readReleasedFile,
  released,
  restoreRelease,
} = serverSide;

/** Everything that dev/testing exports, for what is not named above. */
export const testing = serverSide;

export const server = serverSide.testServer();
