"""Batches and loss for the classifier: first on renders alone, then with the labeled photos."""

import math
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

import augmentation
from augmentation import VIEW_SIZE, create_grids, sample_grids, sample_uniform
from networks import Classifier
from rotated_views import (
    ORIENTATION_PRIOR,
    VIEW_ANGLES,
    RotatedViewClassifier,
    calculate_view_scores,
)
from shards import load_class_names, load_samples, sample_indexes


@dataclass(frozen=True)
class Stage:
    learning_rate: float
    upright_render_count: int
    rotated_render_count: int
    negative_photo_count: int
    footprint_photo_count: int


PRETRAINING = Stage(
    learning_rate=0.011,
    upright_render_count=38,
    rotated_render_count=8,
    negative_photo_count=2,
    footprint_photo_count=0,
)
FINE_TUNING = Stage(
    learning_rate=0.006,
    upright_render_count=24,
    rotated_render_count=6,
    negative_photo_count=5,
    footprint_photo_count=25,
)

UPRIGHT_TOLERANCE = math.radians(25)
MIN_ROTATED_ANGLE = math.radians(40)
ORIENTATION_INTERVAL = 500
MASK_LOSS_WEIGHT = 2.0


def calculate_class_losses(logits: Tensor, is_correct: Tensor, is_allowed: Tensor) -> Tensor:
    """Negative log probability of the correct classes among the allowed ones."""
    allowed_logits = logits.masked_fill(~is_allowed, -math.inf)
    return allowed_logits.logsumexp(1) - logits.masked_fill(~is_correct, -math.inf).logsumexp(1)


class ClassifierTask:
    output_name = "logits"
    has_variable_size = False

    def __init__(self, directory: Path, held_out_folds: list[int], stage: Stage) -> None:
        self.stage = stage
        self.learning_rate = stage.learning_rate
        self.renders = load_samples(directory, "rendered-crops", [])
        self.photos = load_samples(directory, "photo-crops", held_out_folds)
        self.network = Classifier(len(load_class_names(directory)))
        self.served_network = RotatedViewClassifier(self.network)
        self.orientations = ORIENTATION_PRIOR.repeat(len(self.photos.planes), 1)
        if stage.footprint_photo_count > 0:
            # As a buffer, the orientations are saved in each checkpoint.
            self.served_network.register_buffer("photo_orientations", self.orientations)
        # The photo loss excludes classes without photos, so that it does not suppress them.
        self.is_photographed = self.photos.class_masks.any(0)

    @torch.no_grad()
    def estimate_orientations(self) -> None:
        """Photos have no orientation label, so the network's own estimate serves as one."""
        self.network.eval()
        for index in self.photos.has_footprint.nonzero():
            pixels = self.photos.read_planes(index)[:, :3].permute(0, 2, 3, 1)
            class_logits, upright_logits = self.served_network.classify_views(pixels)
            losses = calculate_class_losses(
                class_logits, self.photos.class_masks[index], self.is_photographed
            )
            self.orientations[index] = (calculate_view_scores(upright_logits) - losses).softmax(0)
        self.network.train()

    def sample_render_views(self, indexes: Tensor) -> tuple[Tensor, Tensor]:
        planes = self.renders.read_planes(indexes).float()
        upright_angles = sample_uniform(UPRIGHT_TOLERANCE, self.stage.upright_render_count)
        rotated_angles = math.pi + sample_uniform(
            math.pi - MIN_ROTATED_ANGLE, self.stage.rotated_render_count
        )
        transforms = augmentation.sample_transforms(torch.cat([upright_angles, rotated_angles]))
        views = sample_grids(planes[:, :3], create_grids(transforms, VIEW_SIZE))
        masks = sample_grids(planes[:, 3:], create_grids(transforms, VIEW_SIZE // 4), "nearest")
        return views, masks[:, 0].long()

    def sample_photo_views(self, indexes: Tensor) -> Tensor:
        angles = VIEW_ANGLES[torch.multinomial(self.orientations[indexes], 1)[:, 0]]
        angles += sample_uniform(UPRIGHT_TOLERANCE, len(indexes))
        grids = create_grids(augmentation.sample_transforms(angles), VIEW_SIZE)
        return sample_grids(self.photos.read_planes(indexes)[:, :3].float(), grids)

    def calculate_loss(self, step: int) -> Tensor:
        stage, is_footprint = self.stage, self.photos.has_footprint
        render_count = stage.upright_render_count + stage.rotated_render_count
        render_indexes = torch.randint(len(self.renders.planes), (render_count,))
        photo_indexes = sample_indexes(~is_footprint, stage.negative_photo_count)
        if stage.footprint_photo_count > 0:
            photo_indexes = torch.cat(
                [photo_indexes, sample_indexes(is_footprint, stage.footprint_photo_count)]
            )
            if step % ORIENTATION_INTERVAL == 0:
                self.estimate_orientations()
        render_views, masks = self.sample_render_views(render_indexes)
        textures = self.sample_photo_views(sample_indexes(~is_footprint, len(photo_indexes)))
        photo_views = augmentation.overlay_textures(
            self.sample_photo_views(photo_indexes), textures
        )
        views = augmentation.jitter_colors(torch.cat([render_views, photo_views]))

        logits, upright_logits, mask_logits = self.network(views)

        is_upright = torch.arange(render_count) < stage.upright_render_count
        has_footprint = self.renders.has_footprint[render_indexes]
        render_losses = calculate_class_losses(
            logits[:render_count], self.renders.class_masks[render_indexes], torch.tensor(True)
        )
        photo_losses = calculate_class_losses(
            logits[render_count:], self.photos.class_masks[photo_indexes], self.is_photographed
        )
        class_loss = torch.cat([render_losses[is_upright | ~has_footprint], photo_losses]).mean()
        upright_loss = functional.binary_cross_entropy_with_logits(
            upright_logits[:render_count], is_upright.float(), has_footprint.float()
        )
        mask_loss = functional.cross_entropy(mask_logits[:render_count], masks)
        return class_loss + upright_loss + MASK_LOSS_WEIGHT * mask_loss
