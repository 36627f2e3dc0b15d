import type {Services} from '@/services/Services';

export function createPreviewAiClients(): Services['aiClients'] {
  return {primary: {}, alternate: {}};
}
