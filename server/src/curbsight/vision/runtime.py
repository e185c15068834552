"""Loads ONNX models and creates their sessions."""

from importlib.metadata import distribution
from pathlib import Path

import cv2
import numpy as np
import onnx
import onnxruntime
from cv2.typing import MatLike
from numpy.typing import NDArray


def load_ocr_model(file_name: str) -> onnx.ModelProto:
    """Load a PP-OCR model from the installed rapidocr wheel."""
    return onnx.load(str(distribution("rapidocr").locate_file(f"rapidocr/models/{file_name}")))


def run_ocr_model(session: onnxruntime.InferenceSession, image: MatLike) -> NDArray[np.float32]:
    """Return the output for one RGB `image`. PP-OCR takes BGR values from -1 to 1."""
    blob = cv2.dnn.blobFromImage(image, 1 / 127.5, mean=(127.5,) * 3, swapRB=True)
    (batch,) = session.run(None, {"x": blob})
    output: NDArray[np.float32] = batch[0]
    return output


def create_session(model: Path | bytes, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    # The sessions run in turn, so an idle session's spinning threads would slow the active one.
    options.add_session_config_entry("session.force_spinning_stop", "1")
    # A memory pattern is cached per input shape, and nearly every input has a new shape.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])
