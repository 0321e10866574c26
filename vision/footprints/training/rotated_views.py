"""The served classifier.

The network classifies only footprints whose toes point up, and scores whether they do, so no
capacity goes to rotation invariance. Serving weights each rotation's logits by that score.
"""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional

from augmentation import VIEW_SIZE, create_grids, create_rotations
from shards import CROP_SIZE

PADDING = 10
VIEW_COUNT = 8
VIEW_ANGLES = torch.arange(VIEW_COUNT) * 2 * math.pi / VIEW_COUNT
ORIENTATION_PRIOR = torch.tensor([0.36, 0.13, 0.1, 0.055, 0.07, 0.055, 0.1, 0.13])
"""Prior probability of each angle in VIEW_ANGLES. Most photos have the toes up."""


def calculate_view_scores(upright_logits: Tensor) -> Tensor:
    """Unnormalized log probability that each view is the upright one."""
    return 2 * functional.logsigmoid(upright_logits) + ORIENTATION_PRIOR.log()


class RotatedViewClassifier(nn.Module):
    """Maps one NHWC uint8 crop to class logits."""

    def __init__(self, classifier: nn.Module) -> None:
        super().__init__()
        self.classifier = classifier
        self.rotations = create_rotations(VIEW_ANGLES) * CROP_SIZE / (CROP_SIZE + 2 * PADDING)

    def classify_views(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        # ONNX Runtime's GridSample is far slower with its own reflection padding.
        padded = functional.pad(pixels.float().permute(0, 3, 1, 2), [PADDING] * 4, "reflect")
        crops = padded.expand(VIEW_COUNT, -1, -1, -1)
        grids = create_grids(self.rotations, VIEW_SIZE)
        views = functional.grid_sample(crops, grids, align_corners=False)
        class_logits, upright_logits, _ = self.classifier(views)
        return class_logits, upright_logits

    def forward(self, pixels: Tensor) -> Tensor:
        class_logits, upright_logits = self.classify_views(pixels)
        return calculate_view_scores(upright_logits).softmax(0) @ class_logits
