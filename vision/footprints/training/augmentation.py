"""Random geometric and photometric changes. Images are NCHW with values from 0 to 255."""

import torch
from torch import Tensor
from torch.nn import functional

from shards import CROP_SIZE

VIEW_SIZE = 80


def sample_uniform(limit: float, *shape: int) -> Tensor:
    return torch.empty(shape).uniform_(-limit, limit)


def create_rotations(angles: Tensor) -> Tensor:
    """Returns the N x 2 x 3 transforms that cut a rotated view from the center of a crop."""
    cosines, sines, zeros = angles.cos(), angles.sin(), torch.zeros_like(angles)
    rotations = torch.stack([cosines, -sines, zeros, sines, cosines, zeros], dim=1)
    return rotations.view(-1, 2, 3) * VIEW_SIZE / CROP_SIZE


def create_grids(transforms: Tensor, size: int) -> Tensor:
    return functional.affine_grid(
        transforms, [transforms.shape[0], 1, size, size], align_corners=False
    )


def sample_grids(images: Tensor, grids: Tensor, mode: str = "bilinear") -> Tensor:
    return functional.grid_sample(images, grids, mode, "reflection", align_corners=False)


def sample_transforms(angles: Tensor) -> Tensor:
    """Rotates by `angles`, with a random mirror image, zoom, stretch, shear and shift."""
    count = len(angles)
    distortions = (torch.eye(2) + sample_uniform(0.07, count, 2, 2)) * sample_uniform(
        0.16, count, 1, 1
    ).exp()
    distortions[:, :, 0] *= torch.randint(2, (count, 1)) * 2 - 1
    shifts = torch.randn(count, 2, 1) * 0.055
    return torch.cat([create_rotations(angles)[:, :, :2] @ distortions, shifts], dim=2)


def jitter_colors(images: Tensor) -> Tensor:
    """Changes sharpness, saturation, contrast, exposure and white balance."""
    count = len(images)
    luminance = images.mean(1, keepdim=True)
    padded = functional.pad(luminance, [1, 1, 1, 1], "replicate")
    row_sums = padded[..., :-2] + padded[..., 1:-1] + padded[..., 2:]
    blurred = (row_sums[:, :, :-2] + row_sums[:, :, 1:-1] + row_sums[:, :, 2:]) / 9
    chroma = (images - luminance) * (0.85 + sample_uniform(0.55, count, 1, 1, 1))
    luminance = torch.lerp(luminance, blurred, sample_uniform(1, count, 1, 1, 1))
    mean = luminance.mean((2, 3), keepdim=True)
    luminance = torch.lerp(mean, luminance, sample_uniform(0.35, count, 1, 1, 1).exp())
    gains = (sample_uniform(0.25, count, 1, 1, 1) + sample_uniform(0.06, count, 3, 1, 1)).exp()
    return chroma.add_(luminance).mul_(gains).clamp_(0, 255)


def overlay_textures(images: Tensor, textures: Tensor) -> Tensor:
    """Adds another substrate's texture, so that a photo cannot be memorized by its own."""
    luminance = textures.mean(1, keepdim=True)
    deviation, mean = torch.std_mean(luminance, (2, 3), keepdim=True)
    contrast = images.mean(1, keepdim=True).std((2, 3), keepdim=True)
    strengths = (0.25 + sample_uniform(0.55, len(images), 1, 1, 1)).clamp(min=0)
    return images + (luminance - mean) * (strengths * contrast / (deviation + 2))
