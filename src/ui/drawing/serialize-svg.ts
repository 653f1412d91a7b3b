import type { Shape } from './shapes';

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function serializeSvg(shapes: readonly Shape[], width: number, height: number): string {
  return `<svg viewBox="0 0 ${width} ${height}">${shapes.map(serializeShape).join('')}</svg>`;
}

function serializeShape(shape: Shape): string {
  const attributes = Object.entries(shape)
    .filter(([name]) => name !== 'kind' && name !== 'content')
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeMarkup(String(value))}"`);
  const content = shape.kind === 'text' ? escapeMarkup(shape.content) : '';
  return `<${shape.kind} ${attributes.join(' ')}>${content}</${shape.kind}>`;
}
