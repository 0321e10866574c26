"""Batches and loss for the classifier.

The network names only prints whose toes point up, and scores whether they do. That spares it
learning every form at every angle. Serving evaluates all rotations and trusts the upright ones.
Photos have no orientation label, so the network's own estimate orients them.
"""

import math
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from augmentation import (
    VIEW_SIZE,
    create_grids,
    create_rotations,
    jitter_colors,
    jitter_transforms,
    overlay_textures,
    sample_grids,
    sample_uniform,
)
from networks import Classifier
from shards import load_class_names, load_samples, sample_indexes

VIEW_COUNT = 8
VIEW_ANGLES = torch.arange(VIEW_COUNT) * 2 * math.pi / VIEW_COUNT
UPRIGHT_TOLERANCE = math.radians(25)
MIN_ROTATED_ANGLE = math.radians(40)
ORIENTATION_PRIOR = torch.tensor([0.44, 0.12, 0.09, 0.04, 0.06, 0.04, 0.09, 0.12])
"""Most people photograph a print with its toes up."""
ORIENTATION_INTERVAL = 1000
RENDER_ONLY_STEP_COUNT = 1000

UPRIGHT_RENDER_COUNT = 44
ROTATED_RENDER_COUNT = 10
RENDER_COUNT = UPRIGHT_RENDER_COUNT + ROTATED_RENDER_COUNT
PRINT_PHOTO_COUNT = 7
NEGATIVE_PHOTO_COUNT = 3
MASK_LOSS_WEIGHT = 2.0


class RotatedViewClassifier(nn.Module):
    """The served network: one NHWC uint8 crop to class and upright logits for each rotation."""

    def __init__(self, classifier: nn.Module) -> None:
        super().__init__()
        self.classifier = classifier
        self.rotations = create_rotations(VIEW_ANGLES)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        crops = pixels.float().permute(0, 3, 1, 2).expand(VIEW_COUNT, -1, -1, -1)
        views = sample_grids(crops, create_grids(self.rotations, VIEW_SIZE))
        class_logits, upright_logits, _ = self.classifier(views)
        return class_logits, upright_logits


def calculate_class_losses(logits: Tensor, is_correct: Tensor, is_allowed: Tensor) -> Tensor:
    """Negative log probability of the correct classes among the allowed ones."""
    allowed_logits = logits.masked_fill(~is_allowed, -math.inf)
    return allowed_logits.logsumexp(1) - logits.masked_fill(~is_correct, -math.inf).logsumexp(1)


class ClassifierTask:
    output_names = ("classLogits", "uprightLogits")
    has_variable_size = False

    def __init__(self, directory: Path, held_out_folds: list[int]) -> None:
        self.renders = load_samples(directory, "rendered-crops", [])
        self.photos = load_samples(directory, "photo-crops", held_out_folds)
        self.network: nn.Module = Classifier(len(load_class_names(directory)))
        self.served_network: nn.Module = RotatedViewClassifier(self.network)
        self.orientations = ORIENTATION_PRIOR.repeat(len(self.photos.planes), 1)
        # As a buffer, the orientations are saved in each checkpoint.
        self.network.register_buffer("photo_orientations", self.orientations)
        # Photos never count against a form that has none, or it would lose on every real photo.
        self.is_photographed = self.photos.class_masks.any(0)

    @torch.no_grad()
    def estimate_orientations(self) -> None:
        self.network.eval()
        for index in self.photos.has_footprint.nonzero():
            pixels = self.photos.read_planes(index)[:, :3].permute(0, 2, 3, 1)
            class_logits, upright_logits = self.served_network(pixels)
            losses = calculate_class_losses(
                class_logits, self.photos.class_masks[index], self.is_photographed
            )
            scores = functional.logsigmoid(upright_logits) - losses + ORIENTATION_PRIOR.log()
            self.orientations[index] = scores.softmax(0)
        self.network.train()

    def sample_render_views(self, indexes: Tensor) -> tuple[Tensor, Tensor]:
        planes = self.renders.read_planes(indexes).float()
        upright_angles = sample_uniform(UPRIGHT_TOLERANCE, UPRIGHT_RENDER_COUNT)
        rotated_angles = math.pi + sample_uniform(math.pi - MIN_ROTATED_ANGLE, ROTATED_RENDER_COUNT)
        transforms = jitter_transforms(
            create_rotations(torch.cat([upright_angles, rotated_angles]))
        )
        views = sample_grids(planes[:, :3], create_grids(transforms, VIEW_SIZE))
        masks = sample_grids(planes[:, 3:], create_grids(transforms, VIEW_SIZE // 4), "nearest")
        return views, masks[:, 0].long()

    def sample_photo_views(self, indexes: Tensor) -> Tensor:
        angles = VIEW_ANGLES[torch.multinomial(self.orientations[indexes], 1)[:, 0]]
        angles += sample_uniform(UPRIGHT_TOLERANCE, len(indexes))
        grids = create_grids(jitter_transforms(create_rotations(angles)), VIEW_SIZE)
        return sample_grids(self.photos.read_planes(indexes)[:, :3].float(), grids)

    def calculate_loss(self, step: int) -> Tensor:
        uses_print_photos = step >= RENDER_ONLY_STEP_COUNT
        if uses_print_photos and step % ORIENTATION_INTERVAL == 0:
            self.estimate_orientations()
        is_print = self.photos.has_footprint
        render_indexes = torch.randint(len(self.renders.planes), (RENDER_COUNT,))
        photo_indexes = sample_indexes(~is_print, NEGATIVE_PHOTO_COUNT)
        if uses_print_photos:
            photo_indexes = torch.cat([photo_indexes, sample_indexes(is_print, PRINT_PHOTO_COUNT)])
        render_views, masks = self.sample_render_views(render_indexes)
        textures = self.sample_photo_views(sample_indexes(~is_print, len(photo_indexes)))
        photo_views = overlay_textures(self.sample_photo_views(photo_indexes), textures)

        logits, upright_logits, mask_logits = self.network(
            jitter_colors(torch.cat([render_views, photo_views]))
        )

        is_upright = torch.arange(RENDER_COUNT) < UPRIGHT_RENDER_COUNT
        has_footprint = self.renders.footprints[render_indexes, 2] > 0
        render_losses = calculate_class_losses(
            logits[:RENDER_COUNT], self.renders.class_masks[render_indexes], torch.tensor(True)
        )
        photo_losses = calculate_class_losses(
            logits[RENDER_COUNT:], self.photos.class_masks[photo_indexes], self.is_photographed
        )
        class_loss = torch.cat([render_losses[is_upright | ~has_footprint], photo_losses]).mean()
        upright_loss = functional.binary_cross_entropy_with_logits(
            upright_logits[:RENDER_COUNT], is_upright.float(), has_footprint.float()
        )
        mask_loss = functional.cross_entropy(mask_logits[:RENDER_COUNT], masks)
        return class_loss + upright_loss + MASK_LOSS_WEIGHT * mask_loss
