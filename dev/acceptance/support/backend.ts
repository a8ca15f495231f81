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
} = serverSide;

export const server = serverSide.testServer();
