"""Reads a photo of a parking pole: pixels to panels to rules."""

from PIL import Image
from rapidocr import RapidOCR

from curbsight.parser.pole import parse_panels
from curbsight.signs.panel import Panel, TextLine
from curbsight.signs.reading import Reading


class SignReader:
    """Holds the loaded models. Create one per process."""

    def __init__(self, thread_count: int) -> None:
        self._engine = RapidOCR(
            params={
                "Global.use_cls": False,
                "Global.log_level": "error",
                "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
            }
        )

    def read_photo(self, photo: Image.Image) -> Reading:
        """Return the rules in `photo`, an upright RGB image."""
        output = self._engine(photo)
        lines = tuple(map(TextLine, output.txts or (), output.scores or ()))
        return parse_panels([Panel(lines)] if lines else [])
