import type { VideoEmbedProps } from '../../src/services/adapters/views';

export function BrowserVideoEmbed({ embedUrl, title }: VideoEmbedProps) {
  return <iframe src={embedUrl} title={title} allowFullScreen style={{ flex: 1, border: 0 }} />;
}
