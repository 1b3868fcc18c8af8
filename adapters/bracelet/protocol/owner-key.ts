import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';
import type { BraceletTarget } from '../../../app/ports/bracelet';

const OWNER_KEY_BYTES = 16;
const OWNER_TAG_BYTES = 4;

/** Returns hexadecimal. Every phone of one account derives the same key, so none stores it. */
export function deriveOwnerKey({ serial, ownerId }: BraceletTarget): string {
  const digest = hmac(sha256, Buffer.from(ownerId), Buffer.from(serial));
  return Buffer.from(digest.subarray(0, OWNER_KEY_BYTES)).toString('hex');
}

/** Lets the owner recognise an advertisement that a bystander cannot link to earlier ones. */
export function computeOwnerTag(ownerKey: string, nonce: Uint8Array): Buffer {
  const digest = hmac(sha256, Buffer.from(ownerKey, 'hex'), nonce);
  return Buffer.from(digest.subarray(0, OWNER_TAG_BYTES));
}
