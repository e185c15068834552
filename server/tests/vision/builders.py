import numpy as np

from curbsight.parser.relevance import count_parking_words
from curbsight.vision.content import PanelContent, Phrase
from curbsight.vision.geometry import Rectangle, TextBox
from curbsight.vision.pole.rectification import PoleView


def build_phrase(text, edges=(0, 0, 200, 40), score=1.0):
    return Phrase(text, score, TextBox(Rectangle(*edges)), count_parking_words(text))


def build_panel(edges, *phrases):
    return PanelContent(Rectangle(*edges), phrases, symbols=())


def build_blank_image(width, height):
    return np.full((height, width, 3), 255, np.uint8)


def build_identity_view(image):
    return PoleView(photo=image, image=image, image_to_photo=np.eye(3), line_width=200)


def list_texts(phrases):
    return [phrase.text for phrase in phrases]
