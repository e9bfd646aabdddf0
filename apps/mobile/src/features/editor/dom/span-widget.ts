import { WidgetType } from '@codemirror/view';

/** A span that is drawn in place of markup: a list marker, a checkbox or a link glyph. */
export class SpanWidget extends WidgetType {
  private readonly text: string;
  private readonly attributes: Record<string, string>;

  constructor(text: string, attributes: Record<string, string>) {
    super();
    this.text = text;
    this.attributes = attributes;
  }

  override eq(other: SpanWidget): boolean {
    return this.text === other.text && JSON.stringify(this.attributes) === JSON.stringify(other.attributes);
  }

  override toDOM(): HTMLElement {
    const element = document.createElement('span');
    element.textContent = this.text;
    this.setAttributes(element);
    return element;
  }

  /** A checkbox's label changes with each keystroke, and replacing its element would end an IME composition. */
  override updateDOM(element: HTMLElement): boolean {
    const isReusable = element.className === this.attributes.class && element.textContent === this.text;
    if (isReusable) {
      this.setAttributes(element);
    }
    return isReusable;
  }

  /** Lets handleTaps receive the events. */
  override ignoreEvent(): boolean {
    return false;
  }

  private setAttributes(element: HTMLElement): void {
    for (const [name, value] of Object.entries(this.attributes)) {
      element.setAttribute(name, value);
    }
  }
}
