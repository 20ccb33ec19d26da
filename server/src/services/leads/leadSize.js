import {LIMITS} from '@fairjot/domain';

export function exceedsLeadSize(lead) {
  return Buffer.byteLength(JSON.stringify(lead)) > LIMITS.leadBytes;
}
