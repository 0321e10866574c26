"""Batches and loss for the locator, which marks the center and size of each footprint."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from augmentation import jitter_colors, overlay_textures
from networks import CELL_SIZE, create_locator
from shards import CROP_SIZE, Samples, load_samples, sample_indexes

RENDER_COUNT = 14
PHOTO_COUNT = 18
CELLS_PER_SIDE = CROP_SIZE // CELL_SIZE
CENTER_SPREAD = 0.18
"""Standard deviation of the target peak, relative to the footprint's side."""


class CellDecoder(nn.Module):
    """The served network: an NHWC uint8 image to each cell's score, offset and side in pixels."""

    def __init__(self, locator: nn.Module) -> None:
        super().__init__()
        self.locator = locator

    def forward(self, pixels: Tensor) -> Tensor:
        cells = self.locator(pixels.float().permute(0, 3, 1, 2)).permute(0, 2, 3, 1)
        logits, offsets, log_sides = cells.split([1, 2, 1], dim=3)
        return torch.cat([logits.sigmoid(), offsets, log_sides.exp() * CELL_SIZE], dim=3)


def sample_scenes(samples: Samples, count: int) -> tuple[Tensor, Tensor]:
    """Returns randomly mirrored and transposed images with their footprints."""
    indexes = torch.randint(len(samples.planes), (count,))
    images, footprints = samples.read_planes(indexes)[:, :3], samples.footprints[indexes]
    for axis in (0, 1):
        if torch.rand(1) < 0.5:
            images = images.flip(3 - axis)
            footprints[:, axis] = 1 - footprints[:, axis]
    if torch.rand(1) < 0.5:
        images, footprints = images.transpose(2, 3), footprints[:, [1, 0, 2]]
    return images.contiguous().float(), footprints


class LocatorTask:
    output_name = "cells"
    has_variable_size = True
    learning_rate = 0.008

    def __init__(self, directory: Path, held_out_folds: list[int]) -> None:
        self.renders = load_samples(directory, "rendered-scenes", [])
        self.photos = load_samples(directory, "photo-scenes", held_out_folds)
        self.network = create_locator()
        self.served_network: nn.Module = CellDecoder(self.network)

    def calculate_loss(self, _step: int) -> Tensor:
        renders, render_footprints = sample_scenes(self.renders, RENDER_COUNT)
        photos, photo_footprints = sample_scenes(self.photos, PHOTO_COUNT)
        textures = self.photos.read_planes(sample_indexes(~self.photos.has_footprint, PHOTO_COUNT))
        photos = overlay_textures(photos, textures[:, :3].float())
        cells = self.network(jitter_colors(torch.cat([renders, photos])))

        footprints = torch.cat([render_footprints, photo_footprints]) * CELLS_PER_SIDE
        center_x, center_y, sides = footprints[:, :, None, None].unbind(1)
        has_footprint, sides = sides > 0, sides.clamp(min=1)
        cell_centers = torch.arange(CELLS_PER_SIDE) + 0.5
        offset_x, offset_y = center_x - cell_centers, center_y - cell_centers[:, None]
        squared_distances = (offset_x**2 + offset_y**2) / (CENTER_SPREAD * sides) ** 2
        peaks = torch.exp(-squared_distances / 2) * has_footprint
        boxes = torch.stack(torch.broadcast_tensors(offset_x, offset_y, sides.log()), dim=1)

        center_losses = functional.binary_cross_entropy_with_logits(
            cells[:, 0], peaks, reduction="none"
        )
        box_errors = (cells[:, 1:] - boxes).abs()
        box_losses = (box_errors[:, 0] + box_errors[:, 1]) / sides + box_errors[:, 2]
        return torch.sum(center_losses + 2 * box_losses * peaks) / peaks.sum().clamp(min=1)
