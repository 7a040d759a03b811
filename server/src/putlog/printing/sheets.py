"""A4 sheets of QR labels and badges. The 2 by 5 grid also fits US Letter."""

from collections.abc import Sequence
from dataclasses import dataclass
from importlib.resources import files
from pathlib import Path

import segno
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

COLUMN_COUNT, ROW_COUNT = 2, 5
CARD_WIDTH, CARD_HEIGHT = 90 * mm, 52 * mm
QR_SIZE, QR_MARGIN = 34 * mm, 5 * mm
TEXT_LEFT = QR_SIZE + 2 * QR_MARGIN
TEXT_WIDTH = CARD_WIDTH - TEXT_LEFT - 3 * mm
MAX_TITLE_SIZE, MAX_LINE_COUNT = 17, 7
REGULAR_FONT, BOLD_FONT = "Roboto-Regular", "Roboto-Bold"


@dataclass(frozen=True)
class Card:
    qr_text: str
    title: str
    details: Sequence[str]


def draw_qr_code(canvas: Canvas, text: str) -> None:
    # A fixed mask skips the search for the best of eight, which is most of the encoding time.
    matrix = segno.make_qr(text, error="q", mask=2).matrix
    canvas.saveState()
    canvas.translate(QR_MARGIN, (CARD_HEIGHT + QR_SIZE) / 2)
    canvas.scale(QR_SIZE / len(matrix), -QR_SIZE / len(matrix))
    squares = (
        f"{x} {y} 1 1 re" for y, row in enumerate(matrix) for x, bit in enumerate(row) if bit
    )
    canvas.addLiteral(f"{' '.join(squares)} f")
    canvas.restoreState()


def draw_card(canvas: Canvas, card: Card) -> None:
    canvas.setStrokeGray(0.75)
    canvas.rect(0, 0, CARD_WIDTH, CARD_HEIGHT)
    draw_qr_code(canvas, card.qr_text)

    widest_word = max(pdfmetrics.stringWidth(word, BOLD_FONT, 1) for word in card.title.split())
    title_size = min(MAX_TITLE_SIZE, TEXT_WIDTH / widest_word)
    paragraphs = [(card.title, BOLD_FONT, title_size)]
    paragraphs += [(detail, REGULAR_FONT, 9) for detail in card.details]
    lines = [
        (line, font, size)
        for paragraph, font, size in paragraphs
        for line in simpleSplit(paragraph, font, size, TEXT_WIDTH)
    ]
    baseline = (CARD_HEIGHT + QR_SIZE) / 2 + 3
    for line, font, size in lines[:MAX_LINE_COUNT]:
        baseline -= size + 3
        canvas.setFont(font, size)
        canvas.drawString(TEXT_LEFT, baseline, line)


def write_card_sheets(cards: Sequence[Card], path: Path) -> None:
    for name in (REGULAR_FONT, BOLD_FONT):
        pdfmetrics.registerFont(TTFont(name, str(files("font_roboto") / "files" / f"{name}.ttf")))
    canvas = Canvas(str(path), pagesize=A4)
    left = (A4[0] - COLUMN_COUNT * CARD_WIDTH) / 2
    top = (A4[1] + ROW_COUNT * CARD_HEIGHT) / 2
    for index, card in enumerate(cards):
        row, column = divmod(index % (COLUMN_COUNT * ROW_COUNT), COLUMN_COUNT)
        if index > 0 and row == column == 0:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(left + column * CARD_WIDTH, top - (row + 1) * CARD_HEIGHT)
        draw_card(canvas, card)
        canvas.restoreState()
    canvas.save()
