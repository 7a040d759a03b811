"""A one-page PDF of a scaffold's elevation, for the demo's work packs."""

PAGE_WIDTH, PAGE_HEIGHT = 595, 842
BAY_WIDTH, LIFT_HEIGHT = 80, 100
GROUND_Y = 260


def draw_line(x1: float, y1: float, x2: float, y2: float, width: float) -> str:
    return f"{width} w {x1} {y1} m {x2} {y2} l S"


def draw_text(x: float, y: float, size: int, text: str) -> str:
    return f"BT /F1 {size} Tf {x} {y} Td ({text}) Tj ET"


def draw_elevation(title: str, bay_count: int, lift_count: int) -> str:
    left = (PAGE_WIDTH - bay_count * BAY_WIDTH) / 2
    right = PAGE_WIDTH - left
    top = GROUND_Y + lift_count * LIFT_HEIGHT + LIFT_HEIGHT / 2
    operators = [
        f"1 w 24 24 {PAGE_WIDTH - 48} {PAGE_HEIGHT - 48} re S",
        draw_line(24, 120, PAGE_WIDTH - 24, 120, 1),
        draw_text(40, 84, 16, title),
        draw_text(40, 56, 12, "North elevation. Demonstration drawing, not for construction."),
        draw_text(left, GROUND_Y - 28, 12, f"{bay_count} bays of 2.07 m"),
        draw_line(left - 30, GROUND_Y, right + 30, GROUND_Y, 3),
        draw_line(left, top, right, top, 1),
    ]
    for bay in range(bay_count + 1):
        x = left + bay * BAY_WIDTH
        operators.append(draw_line(x, GROUND_Y, x, top, 2))
    for lift in range(1, lift_count + 1):
        y = GROUND_Y + lift * LIFT_HEIGHT
        operators.append(draw_line(left, y, right, y, 4))
        operators.append(draw_line(left, y - LIFT_HEIGHT, left + BAY_WIDTH, y, 1))
        operators.append(draw_text(right + 10, y - 4, 12, f"+{lift * 2} m"))
    return "\n".join(operators)


def create_drawing_pdf(title: str, bay_count: int, lift_count: int) -> bytes:
    """`title` must be ASCII without parentheses."""
    stream = draw_elevation(title, bay_count, lift_count)
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        f"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 {PAGE_WIDTH} {PAGE_HEIGHT}] "
        "/Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
        f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream",
    ]
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += f"{len(body):010d} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = (
        f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    )
    return (body + cross_references + trailer).encode("ascii")
