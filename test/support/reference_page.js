/** The editing rules on a plain array of `{text, time, imageCount}`, to compare the editor with. */
export class ReferencePage {
  lines = [{text: '', time: null, imageCount: 0}];
  index = 0;
  offset = 0;

  get line() {
    return this.lines[this.index];
  }

  /** Returns the lines that are not blank. */
  getEntries() {
    return this.lines.filter(line => line.text.trim() || line.imageCount > 0);
  }

  moveCaret(index, offset) {
    Object.assign(this, {index, offset});
  }

  insertText(text) {
    const {line, offset} = this;
    line.time ??= Date.now();
    line.text = line.text.slice(0, offset) + text + line.text.slice(offset);
    this.offset += text.length;
  }

  attachImage() {
    this.line.time ??= Date.now();
    this.line.imageCount++;
  }

  pressEnter() {
    const {line, index, offset} = this;
    const tail = line.text.slice(offset);
    if (isEmpty(line)) {
      return;
    }
    if (offset === 0 && tail !== '') {
      this.lines.splice(index, 0, {text: '', time: null, imageCount: 0});
    } else {
      line.text = line.text.slice(0, offset);
      const time = tail === '' ? null : line.time;
      const reusesLastLine =
        tail === '' &&
        index === this.lines.length - 2 &&
        this.lines.at(-1).time === null;
      this.lines.splice(index + 1, Number(reusesLastLine), {
        text: tail,
        time,
        imageCount: 0,
      });
    }
    this.moveCaret(index + 1, 0);
  }

  pressBackspace() {
    const {line, offset} = this;
    if (offset > 0) {
      line.text = line.text.slice(0, offset - 1) + line.text.slice(offset);
      this.offset--;
    } else if (this.index > 0) {
      this.#mergeLines(
        this.index - 1,
        (text, upper, lower) => text.length - lower.length,
      );
    }
  }

  pressDelete() {
    const {line, offset} = this;
    if (offset < line.text.length) {
      line.text = line.text.slice(0, offset) + line.text.slice(offset + 1);
    } else if (this.index < this.lines.length - 1) {
      this.#mergeLines(this.index, (text, upper) => upper.length);
    }
  }

  #mergeLines(index, getOffset) {
    const [upper, lower] = this.lines.slice(index);
    const text = [upper.text, lower.text].filter(Boolean).join(' ');
    this.lines.splice(index, 2, {
      text,
      time: isEmpty(upper) ? lower.time : upper.time,
      imageCount: upper.imageCount + lower.imageCount,
    });
    this.moveCaret(index, getOffset(text, upper.text, lower.text));
  }
}

const isEmpty = line => line.text === '' && line.imageCount === 0;
